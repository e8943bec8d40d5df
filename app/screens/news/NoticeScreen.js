import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { noticeRead, postNoticeRead } from "../../api/news";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import Picture from "../../components/Picture";
import ReadStatus from "../../components/ReadStatus";
import Txt from "../../components/Txt";
import { useSession } from "../../hooks/session";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/news";
import { colors, radii } from "../../theme";
import { dateAndTime } from "../../utils/japanTime";

export default function NoticeScreen({ route }) {
  const read = useRead(noticeRead(route.params.id));
  return (
    <Page title={common.news} onRefresh={read.refresh}>
      {read.error?.status === 404 ? (
        <EmptyState icon="megaphone-outline" title={words.goneTitle} message={words.goneMessage} />
      ) : (
        <ReadStatus read={read} />
      )}
      {read.data ? <Article key={read.data.id} notice={read.data} /> : null}
    </Page>
  );
}

function Article({ notice }) {
  const { account } = useSession();
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  return (
    <>
      {notice.image_url ? (
        <Picture
          url={notice.image_url}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={[styles.picture, { aspectRatio }]}
        />
      ) : null}
      <Card isForm>
        <Txt kind="caption" tone="muted">
          {[dateAndTime(notice.published_at), notice.store_name].filter(Boolean).join(" · ")}
        </Txt>
        <Txt kind="title">{notice.title}</Txt>
        {account ? <Award notice={notice} /> : null}
        <Txt selectable>{notice.body}</Txt>
      </Card>
      {!account && notice.point_award > 0 ? <Invitation /> : null}
    </>
  );
}

/** Tells the server that the notice was opened, and says what that earned. */
function Award({ notice }) {
  const [awarded, setAwarded] = useState(0);
  const mark = useWrite(async () => setAwarded((await postNoticeRead(notice.id)).awarded));
  const onOpen = useEffectEvent(() => notice.read || mark.run());
  useEffect(() => {
    onOpen();
  }, []);

  // After a lost reply, the notice itself says that the reading was counted.
  if (!mark.error || notice.read || notice.point_award === 0) {
    return <Banner tint="good" message={awarded > 0 && common.earned(awarded)} />;
  }
  return (
    <>
      <Banner message={words.notEarned(mark.error.message)} />
      <Button look="outline" label={common.tryAgain} onPress={mark.run} />
    </>
  );
}

function Invitation() {
  const navigation = useNavigation();
  return (
    <Button look="link" label={words.signInToEarn} onPress={() => navigation.navigate("SignIn")} />
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", borderRadius: radii.card, backgroundColor: colors.lilac },
});
