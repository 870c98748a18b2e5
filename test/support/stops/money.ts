export async function moneyStops({ visit, ask, tap, words }) {
  await visit('split', async () => {
    await tap(words.ask.split.addTip);
    await ask('split', '100', '3', '12.5');
  });
  await visit('enough', async () => {
    await tap(words.ask.enough.addPrice);
    await ask('enough', '4.50', '12.95', '20');
  });
  await visit('coins', () => ask('coins', '508.85'));
}
