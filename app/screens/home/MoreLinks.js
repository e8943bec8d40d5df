import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import words from "../../strings/common";

const LINKS = [
  { opens: "Surveys", title: words.surveys, icon: "clipboard-outline", tint: "blue" },
  { opens: "Referral", title: words.referFriend, icon: "gift-outline", tint: "amber" },
  { opens: "Health", title: words.health, icon: "pulse-outline", tint: "pink" },
];

function MoreLinks() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {LINKS.map(({ opens, ...row }) => (
        <Row key={opens} {...row} onPress={() => navigation.navigate(opens)} />
      ))}
    </RowGroup>
  );
}

export default memo(MoreLinks);
