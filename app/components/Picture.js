import { Image } from "expo-image";
import { serverAddress } from "../device/serverAddress";

/** A picture from the server. Without a `label` it is decoration. */
export default function Picture({ url, label = "", ...image }) {
  const uri = url.startsWith("/") ? serverAddress() + url : url;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      {...image}
    />
  );
}
