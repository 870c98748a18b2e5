export async function storyStops({ visit, ask, dock, tap, tapId, pause, words }) {
  await tap(words.story.title);
  await pause('which-sum');
  await visit('shareOut', async () => {
    await dock('story', 1, '0');
    await ask('share-out', '17', '5');
  });
  await tapId('go-back');
}
