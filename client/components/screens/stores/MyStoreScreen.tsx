import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { IconButton } from "@/components/bases/IconButton";
import { IconCircle } from "@/components/bases/IconCircle";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Screen } from "@/components/bases/Screen";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { TabHeader } from "@/components/header/TabHeader";
import { useMyStore } from "@/hooks/stores/useMyStore";
import { MyItems } from "./MyItems";

const HOW_IT_WORKS = [
  {
    icon: "camera-outline",
    title: "List it in a minute",
    detail: "A few photos, a size and your price.",
  },
  {
    icon: "chatbubbles-outline",
    title: "You choose who borrows",
    detail: "Nothing is booked until you accept.",
  },
  {
    icon: "wallet-outline",
    title: "Get paid once it's back",
    detail: "Ask for a deposit in case of mishaps.",
  },
] as const;

function NoStoreYet(): ReactNode {
  return (
    <>
      <NextStep
        icon="storefront-outline"
        title="Let your wardrobe pay its way"
        message="Rent out the outfits you wore once to students near you."
      >
        <Button label="Set up my store" onPress={() => router.push("/edit-store")} />
      </NextStep>
      <RowGroup>
        {HOW_IT_WORKS.map(({ icon, ...words }) => (
          <Row key={icon} leading={<IconCircle icon={icon} />} {...words} />
        ))}
      </RowGroup>
    </>
  );
}

export function MyStoreScreen(): ReactNode {
  const store = useMyStore();
  if (!store.data) {
    return (
      <ScrollScreen header={<TabHeader title="My store" />}>
        {store.data === null ? <NoStoreYet /> : <NotLoaded query={store} />}
      </ScrollScreen>
    );
  }
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit store"
      onPress={() => router.push("/edit-store")}
    />
  );
  return (
    <Screen header={<TabHeader title="My store" actions={edit} />}>
      <MyItems store={store.data} refetchStore={store.refetch} />
    </Screen>
  );
}
