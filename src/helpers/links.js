const LINK = /https?:\/\/[!#-;=?-[\]_a-z~]+/gi;
const SENTENCE_MARKS = ".,:;!?'([";
// The start of a note in brackets, as in a.pdf(2版).
const UNCLOSED = /\([^()]*$|\[[^[\]]*$/;

function withoutPunctuation(link) {
  const count = (letter) => link.split(letter).length;
  const unopened = {
    ")": count(")") - count("("),
    "]": count("]") - count("["),
  };
  let end = link.length;
  while (
    SENTENCE_MARKS.includes(link[end - 1]) ||
    unopened[link[end - 1]]-- > 0
  )
    end -= 1;
  return link.slice(0, end);
}

// Only web addresses are links. One ends at the first character that is not ASCII, since Japanese has no spaces.
export function splitLinks(body) {
  const parts = [];
  let position = 0;
  for (const match of body.matchAll(LINK)) {
    const link = withoutPunctuation(match[0].replace(UNCLOSED, ""));
    if (link.endsWith("//")) continue;
    parts.push(
      { text: body.slice(position, match.index) },
      { text: link, isLink: true },
    );
    position = match.index + link.length;
  }
  return [...parts, { text: body.slice(position) }].filter(({ text }) => text);
}
