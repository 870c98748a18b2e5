export async function dateStops({ visit, ask, tap, tapId, pause, words }) {
  // The same dates whatever today is, so that the layouts are too.
  const pick = async (field, [year, month, day], pauseAt = async (_name) => {}) => {
    await tapId(`pick-${field}`);
    await tapId('open-years');
    await pauseAt('calendar-years');
    await tapId(`year-${year}`);
    await pauseAt('calendar-months');
    await tapId(`month-${month}`);
    await pauseAt('calendar-days');
    await tapId(`day-${day}`);
  };
  await visit('daysBetween', async () => {
    await pick('from', [2026, 10, 28]);
    await pick('to', [2026, 11, 22], pause);
    await ask('days-between');
  });
  await visit('dateAfter', async () => {
    await pick('date', [2026, 10, 31]);
    await tap(words.ask.dateAfter.unit.month);
    await ask('date-after', '13');
  });
}
