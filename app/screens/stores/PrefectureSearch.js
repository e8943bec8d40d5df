import { useState } from "react";
import { brandsRead } from "../../api/stores";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PageBody from "../../components/PageBody";
import Pills from "../../components/Pills";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import { useRead } from "../../hooks/useRead";
import prefectures from "../../strings/prefectures";
import words from "../../strings/stores";
import StoreResults from "./StoreResults";

export default function PrefectureSearch({ prefecture, onChange }) {
  if (prefecture) return <StoresIn prefecture={prefecture} onLeave={() => onChange(null)} />;
  return (
    <PageBody>
      <RowGroup>
        {prefectures.map((choice) => (
          <Row key={choice.code} title={choice.name} onPress={() => onChange(choice)} />
        ))}
      </RowGroup>
    </PageBody>
  );
}

function StoresIn({ prefecture, onLeave }) {
  const [brandId, setBrandId] = useState(undefined);
  const brands = useRead(brandsRead).data?.items ?? [];
  const options = [
    { label: words.allBrands },
    ...brands.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <StoreResults
      search={{ prefecture_code: prefecture.code, brand_id: brandId }}
      header={
        <>
          <RowGroup>
            <Row
              icon="map-outline"
              title={prefecture.name}
              trailing={
                <Button
                  look="link"
                  label={words.change}
                  name={words.changePrefecture}
                  onPress={onLeave}
                />
              }
            />
          </RowGroup>
          <Pills label={words.brand} options={options} value={brandId} onChange={setBrandId} />
        </>
      }
      empty={
        <EmptyState
          icon="storefront-outline"
          title={words.noneTitle}
          message={words.noneInPrefecture}
        />
      }
    />
  );
}
