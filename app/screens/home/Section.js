import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Txt from "../../components/Txt";
import common from "../../strings/common";

/** A part of Home, under a heading with a link to the screen that `opens`. */
export default function Section({ title, opens, children }) {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.heading}>
        <Txt kind="heading">{title}</Txt>
        <Button
          look="link"
          label={common.seeAll}
          name={`${common.seeAll}: ${title}`}
          onPress={() => navigation.navigate(opens)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -8,
  },
});
