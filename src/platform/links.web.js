// The address is cleared once read, so that a reload does not follow the link again.
export async function takeLaunchUrl() {
  const url = window.location.href;
  window.history.replaceState(null, "", "/");
  return url;
}

export const onUrl = () => () => {};

export const openOutside = async (url) =>
  void window.open(url, "_blank", "noopener,noreferrer");
