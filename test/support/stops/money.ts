export async function moneyStops({ visit, ask }) {
  await visit('split', () => ask('split', '100', '3'));
  await visit('enough', () => ask('enough', '12.35', '20'));
}
