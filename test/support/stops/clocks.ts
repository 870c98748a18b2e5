export async function clockStops({ visit, tap, fill, pause, words }) {
  await visit('tellTime', async () => {
    await fill('15:47');
    await tap(words.form.workItOut);
    await tap(words.form.seeSteps);
    await pause('tell-time');
  });
}
