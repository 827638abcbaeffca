import { createBannerTray } from "./pushBanners";

export const tray = createBannerTray();
