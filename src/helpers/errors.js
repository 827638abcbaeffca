export const GONE = { status: 404 };

export const isGone = (error) => [403, 404].includes(error?.status);

export const isUnanswered = (error) => error.code === "network";

// The Offline bar already explains a missing network.
export const needsTelling = (error) => Boolean(error) && !isUnanswered(error);
