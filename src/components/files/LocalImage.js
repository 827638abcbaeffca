import { Image } from "expo-image";

// Never expo-image's disk cache: it is shared between locations and outlives a sign-out.
export const LocalImage = ({ uri, label = "", ...props }) => (
  <Image
    {...props}
    source={{ uri }}
    recyclingKey={uri}
    cachePolicy="memory"
    accessibilityLabel={label}
  />
);
