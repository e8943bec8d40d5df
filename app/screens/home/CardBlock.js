import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Disc from "../../components/Disc";
import RoundButton from "../../components/RoundButton";
import TopBar from "../../components/TopBar";
import Txt from "../../components/Txt";
import Violet from "../../components/Violet";
import { useSession } from "../../hooks/session";
import common from "../../strings/common";
import words from "../../strings/home";
import { colors, space } from "../../theme";
import CardFigures from "./CardFigures";

/** Home's violet header. It is the same height while loading, with a card and without one. */
export default function CardBlock({ card }) {
  const { account } = useSession();
  const navigation = useNavigation();
  const [line, action, opens] = account
    ? [words.noCard, common.registerCard, "RegisterCard"]
    : [words.guest, common.signIn, "SignIn"];
  return (
    <Violet>
      <Disc onViolet />
      <TopBar onViolet style={styles.bar}>
        <Txt kind="title" tone="onViolet" style={styles.title}>
          {words.myCard}
        </Txt>
        {account ? (
          <RoundButton
            onViolet
            icon="settings-outline"
            label={common.settings}
            onPress={() => navigation.navigate("Settings")}
          />
        ) : null}
      </TopBar>
      <View style={styles.body}>
        {card.isLinked === false ? (
          <View style={styles.invitation}>
            <Txt kind="note" tone="onVioletSoft">
              {line}
            </Txt>
            <Button look="white" label={action} onPress={() => navigation.navigate(opens)} />
          </View>
        ) : (
          <CardFigures card={card} />
        )}
      </View>
    </Violet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 20 },
  title: { flex: 1, paddingVertical: space.small },
  body: {
    minHeight: 140,
    justifyContent: "center",
    marginHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: colors.onVioletFaint,
  },
  invitation: { gap: space.gap, paddingVertical: space.gap },
});
