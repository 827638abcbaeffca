const FAMILY = '"BIZ UDPGothic", system-ui, sans-serif';

export const fonts = {
  regular: { fontFamily: FAMILY },
  bold: { fontFamily: FAMILY, fontWeight: "700" },
  icons: { fontFamily: "Ionicons" },
};

export const deviceLanguages = () =>
  navigator.languages.map((tag) => tag.split("-")[0]);

const addFont = (family, url, descriptors) =>
  document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));

addFont(
  "Ionicons",
  require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
  { display: "block" },
);

function addTextFonts() {
  const weights = {
    400: require("@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf"),
    700: require("@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf"),
  };
  for (const [weight, url] of Object.entries(weights))
    addFont("BIZ UDPGothic", url, { weight, display: "swap" });
}

// Each weight is 4.5 MB and adding one lays the page out again, so the first screen is painted first.
export function revealApp() {
  requestAnimationFrame(() => setTimeout(addTextFonts));
}

export function dressSystem({ language, dark }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? "dark" : "light";
}

// One tab at a time owns the storage, so that two never overwrite each other's outbox.
export function claimStorage(onWaiting) {
  // Browsers offer locks on https and localhost only.
  if (!navigator.locks) return Promise.resolve();
  return new Promise((resolve) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks.request("storage", { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWaiting();
      return navigator.locks.request("storage", hold);
    });
  });
}
