export async function measureStops({ visit, ask, dock, fill, tap, tapId, pause, words }) {
  await visit('convert', async () => {
    await tap(words.field.toChange);
    await pause('units');
    await tapId('unit-ft');
    await tap(`${words.field.changeInto},`);
    await tapId('unit-cm');
    await ask('convert-line', '5', '7');
    await ask('convert-digits', '1.25m');
  });
  await visit('recipe', async () => {
    await fill('4', '6', '3/4cup', 'Buttermilch');
    await tap(words.field.addIngredient);
    await fill('4', '6', '3/4cup', 'Buttermilch', '1/2tsp');
    await tap(words.form.workItOut);
    await tap(words.measure.exactly);
    await pause('recipe');
  });
  await visit('cheaper', async () => {
    await dock('pushed', 2, '6*330');
    await ask('cheaper', '1.5l', '4.20', '6×330ml', '6.50');
  });
}
