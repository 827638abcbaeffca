export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(work) {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
