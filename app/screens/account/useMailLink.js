import { useNavigation } from "@react-navigation/native";
import { askForLink } from "../../hooks/signIn";
import { useWrite } from "../../hooks/useWrite";

/** The write that mails a link to the address that `addressOf()` gives, then asks for its code. */
export function useMailLink(addressOf) {
  const navigation = useNavigation();
  return useWrite(async () => {
    const address = addressOf();
    if (!address) return;
    await askForLink(address);
    navigation.navigate("MailCode");
  });
}
