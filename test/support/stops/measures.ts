export async function measureStops({ visit, ask, dock }) {
  await visit('recipe', () => ask('recipe', '4', '6', '3/4'));
  await visit('cheaper', async () => {
    await dock('pushed', 3, '6.50');
    await ask('cheaper', '750', '4.20', '1200', '6.50');
  });
}
