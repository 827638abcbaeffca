const MOST_KEPT = 2000;

// For a pure function of strings and numbers that screens call again and again.
export function remembered(compute) {
  const results = new Map();
  return (...inputs) => {
    const key = inputs.join("\n");
    if (!results.has(key)) {
      if (results.size === MOST_KEPT) results.clear();
      results.set(key, compute(...inputs));
    }
    return results.get(key);
  };
}
