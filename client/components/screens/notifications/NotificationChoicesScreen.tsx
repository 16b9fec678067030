import {
  mutableTopicSchema,
  type MutableTopic,
  type NotificationChoices,
} from "@outlend/shared/contracts/notifications";
import type { ReactNode } from "react";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { Toggle } from "@/components/bases/Toggle";
import { BackHeader } from "@/components/header/BackHeader";
import { NOTIFICATION_TOPICS } from "@/content/notificationTopics";
import { useOnline } from "@/hooks/app/useOnline";
import { useNotificationChoices } from "@/hooks/notifications/useNotificationChoices";
import { useSaveNotificationChoices } from "@/hooks/notifications/useSaveNotificationChoices";
import { PermissionCard } from "./PermissionCard";

function TopicSwitches({ saved }: { saved: NotificationChoices }): ReactNode {
  const save = useSaveNotificationChoices();
  const online = useOnline();
  const { mutedTopics } = save.isPending ? save.variables : saved;

  function switchTopic(topic: MutableTopic, on: boolean): void {
    const others = mutedTopics.filter((muted) => muted !== topic);
    save.mutate({ mutedTopics: on ? others : [...others, topic] });
  }

  return (
    <RowGroup title="Tell me about">
      {mutableTopicSchema.options.map((topic) => (
        <Row
          key={topic}
          {...NOTIFICATION_TOPICS[topic]}
          trailing={
            <Toggle
              label={NOTIFICATION_TOPICS[topic].title}
              on={!mutedTopics.includes(topic)}
              disabled={!online}
              onChange={(on) => switchTopic(topic, on)}
            />
          }
        />
      ))}
      <Row {...NOTIFICATION_TOPICS.account} value="Always" />
    </RowGroup>
  );
}

export function NotificationChoicesScreen(): ReactNode {
  const choices = useNotificationChoices();
  return (
    <ScrollScreen header={<BackHeader title="Notification choices" />}>
      <PermissionCard />
      {choices.data ? (
        <>
          <TopicSwitches saved={choices.data} />
          <Text variant="caption">
            Anything you switch off still waits behind the bell. New requests, accepts,
            cancellations and disputes are emailed too.
          </Text>
        </>
      ) : (
        <NotLoaded query={choices} />
      )}
    </ScrollScreen>
  );
}
