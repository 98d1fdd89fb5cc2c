export const outcomeOf = promise =>
  promise.then(
    () => 'resolved',
    () => 'rejected',
  );

export async function until(condition, step = () => new Promise(resolve => setTimeout(resolve, 20))) {
  while (!(await condition())) {
    await step();
  }
}
