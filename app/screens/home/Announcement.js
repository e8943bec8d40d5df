import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { dismissNews, useSession } from "../../hooks/session";
import accountWords from "../../strings/account";
import words from "../../strings/home";

/** What has just happened to the account, shown until the shopper moves on from Home. */
export default function Announcement() {
  const { news } = useSession();
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => (news ? () => dismissNews(news) : undefined), [news]));

  if (news !== "noPassword") return <Banner tint="good" message={news && words.cardLinked} />;
  return (
    <>
      <Banner tint="good" message={accountWords.passwordOffer} />
      <Button
        look="outline"
        label={accountWords.setPassword}
        onPress={() => navigation.navigate("Password")}
      />
    </>
  );
}
