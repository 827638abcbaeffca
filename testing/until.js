export const pause = (milliseconds) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

export async function until(condition, patience = 20_000) {
  const deadline = Date.now() + patience;
  for (;;) {
    const result = await condition();
    if (result) return result;
    if (Date.now() > deadline)
      throw new Error(`Gave up waiting for: ${condition}`);
    await pause(5);
  }
}
