export async function listStops({ visit, ask }) {
  await visit('pay', () => ask('pay', '7', '45', '23.50'));
  await visit('average', () => ask('average', '-4', '12.5'));
}
