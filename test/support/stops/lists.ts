export async function listStops({ visit, ask, tap, tapLast, tapId, fill, words }) {
  await visit('pay', async () => {
    await fill('7', '45', '23.50');
    await tap(words.ask.pay.addShift);
    await tapLast(words.ask.pay.way.times);
    await tap(words.time.addBreak);
    await tapId('pad-hide');
    await ask('pay', '7', '45', '22:00', '06:00', '', '30');
  });
  await visit('average', () => ask('average', '-4', '12.5'));
}
