import type { ListedCampus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { allResults, type PagedQuery } from "@/api/paging";
import { Button } from "@/components/bases/Button";
import { Text } from "@/components/bases/Text";

/** Past this, typing is quicker than scrolling. */
const MAX_SHOWN = 48;

/** A button and not an endless list, so that "Suggest a campus" below it stays in reach. */
export function MoreCampuses({ query }: { query: PagedQuery<ListedCampus> }): ReactNode {
  if (!query.hasNextPage) return null;
  if (allResults(query.data).length >= MAX_SHOWN) {
    return (
      <Text variant="detail" className="text-center">
        Type its suburb or postcode to narrow it down.
      </Text>
    );
  }
  return (
    <Button
      label={query.isFetchNextPageError ? "That didn't load. Try again" : "Show more campuses"}
      variant="link"
      className="-my-2"
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
