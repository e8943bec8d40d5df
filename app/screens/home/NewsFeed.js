import { newsRead } from "../../api/news";
import ReadStatus from "../../components/ReadStatus";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import { useSession } from "../../hooks/session";
import { useRead } from "../../hooks/useRead";
import common from "../../strings/common";
import words from "../../strings/home";
import NoticeRow from "../news/NoticeRow";
import Section from "./Section";

const SHOWN_TO_GUESTS = 3;

/** A member's news comes with `home`; a guest has no such read, and takes the top of the list. */
export default function NewsFeed({ home }) {
  const { account } = useSession();
  const list = useRead(account ? null : newsRead);
  const notices = account ? home.data?.news : list.data?.items.slice(0, SHOWN_TO_GUESTS);
  if (!notices) return <ReadStatus read={account ? home : list} />;
  return (
    <Section title={common.news} opens="News">
      <RowGroup>
        {notices.length === 0 ? <Row icon="megaphone-outline" title={words.noNews} /> : null}
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </RowGroup>
    </Section>
  );
}
