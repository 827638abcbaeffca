import { useEffect, useEffectEvent } from "react";
import { onBackButton } from "../platform/backButton";

export function useBackButton(goBack, enabled = true) {
  const onPress = useEffectEvent(goBack);
  useEffect(
    () => (enabled ? onBackButton(() => onPress()) : undefined),
    [enabled],
  );
}
