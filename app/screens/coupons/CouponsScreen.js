import { useEffect, useState } from "react";
import { couponsRead, postActivation } from "../../api/coupons";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import PagedList from "../../components/PagedList";
import Pills from "../../components/Pills";
import RefusalSheet from "../../components/RefusalSheet";
import Txt from "../../components/Txt";
import { useList } from "../../hooks/useList";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/coupons";
import { shortDate } from "../../utils/japanTime";
import CouponCard from "./CouponCard";

const TABS = [
  { value: "active", label: words.active },
  { value: "past", label: words.used },
];

const EMPTY = {
  active: { title: words.noneTitle, message: words.noneMessage },
  past: { title: words.noPastTitle, message: words.noPastMessage },
};

export default function CouponsScreen() {
  const [tab, setTab] = useState("active");
  const [refusal, setRefusal] = useState();
  const list = useList(couponsRead(tab));
  const isActive = tab === "active";

  const header = (
    <>
      <Pills label={common.coupons} options={TABS} value={tab} onChange={setTab} />
      {isActive && list.items?.length > 0 ? (
        <Txt kind="note" tone="muted">
          {words.howTo}
        </Txt>
      ) : null}
    </>
  );
  return (
    <Page title={common.coupons} scrolls={false}>
      <PagedList
        list={list}
        header={header}
        empty={<EmptyState icon="pricetags-outline" {...EMPTY[tab]} />}
        renderItem={(coupon) => (
          <CouponCard coupon={coupon}>
            {isActive ? (
              // The key keeps a recycled row from inheriting another coupon's state.
              <UseButton key={coupon.id} coupon={coupon} onRefusal={setRefusal} />
            ) : (
              <Txt kind="strong" tone="muted">
                {coupon.used_at ? words.usedOn(shortDate(coupon.used_at)) : words.expired}
              </Txt>
            )}
          </CouponCard>
        )}
      />
      <RefusalSheet title={words.notActivated} error={refusal} onClose={() => setRefusal()} />
    </Page>
  );
}

function UseButton({ coupon, onRefusal }) {
  const [isDone, setDone] = useState(false);
  const activate = useWrite(() => postActivation(coupon.id));
  // A refused coupon is about to leave the list, so its reason is shown elsewhere.
  const { error } = activate;
  useEffect(() => {
    if (error?.status === 422) onRefusal(error);
  }, [error, onRefusal]);

  if (isDone || coupon.activated_at) {
    return <Button look="done" label={words.activated} icon="checkmark-circle" disabled />;
  }
  return (
    <>
      <Banner message={error?.message} />
      <Button
        label={words.use}
        hint={coupon.title}
        isBusy={activate.isBusy}
        onPress={async () => (await activate.run()) && setDone(true)}
      />
    </>
  );
}
