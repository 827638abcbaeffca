import { setStringAsync } from "expo-clipboard";
import { copyText } from "./clipboard";

test("a clipboard that answers false is a failure, not a copy", async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(copyText("申し送り")).rejects.toThrow();
  await expect(copyText("申し送り")).resolves.toBeUndefined();
});
