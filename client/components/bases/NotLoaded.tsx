import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useOnline } from "@/hooks/app/useOnline";
import { Button } from "./Button";
import { NextStep } from "./NextStep";
import { SkeletonRows } from "./Skeleton";

interface Props {
  query: Pick<UseQueryResult, "error" | "fetchStatus"> & { refetch(): unknown };
  skeleton?: ReactNode;
}

/** Stands in for a query's data until it has some: the skeleton, the offline state or the error. */
export function NotLoaded({ query, skeleton = <SkeletonRows /> }: Props): ReactNode {
  const { error, fetchStatus, refetch } = query;
  const online = useOnline();

  if (fetchStatus === "paused" || (error?.code === "offline" && !online)) {
    return (
      <NextStep
        icon="cloud-offline-outline"
        tone="warning"
        title="No connection"
        message="This will load by itself as soon as you're back online."
      />
    );
  }
  if (!error || fetchStatus === "fetching") {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        {skeleton}
      </View>
    );
  }
  if (error.code === "not_found") {
    return (
      <NextStep icon="help-circle-outline" title="Not here any more" message={error.message} />
    );
  }
  return (
    <NextStep
      icon="alert-circle-outline"
      tone="danger"
      title="That didn't load"
      message={error.message}
    >
      <Button label="Try again" variant="secondary" onPress={refetch} />
    </NextStep>
  );
}
