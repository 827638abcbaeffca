// In the browser a package's page shares its storage with the app itself.
export const WebStorageCleaner = () => null;
