import type { Account } from "@outlend/shared/contracts/users";
import type { IconName } from "@/components/bases/Icon";

export interface SettingsLink {
  icon: IconName;
  title: string;
  link: string;
  value?: string;
}

interface SettingsGroup {
  title: string;
  links: SettingsLink[];
}

export const LEGAL_LINKS: SettingsLink[] = [
  { icon: "document-text-outline", title: "Terms of use", link: "/legal/terms" },
  { icon: "lock-closed-outline", title: "Privacy policy", link: "/legal/privacy" },
];

const SAFETY_GUIDE: SettingsLink = {
  icon: "shield-checkmark-outline",
  title: "Safety guide",
  link: "/safety",
};

const CHANGE_PASSWORD: SettingsLink = {
  icon: "key-outline",
  title: "Change password",
  link: "/settings/password",
};

const ABOUT: SettingsGroup = {
  title: "About Outlend",
  links: [{ icon: "mail-outline", title: "Contact us", link: "/settings/contact" }, ...LEGAL_LINKS],
};

/** A suspended student is offered only what will open for them. */
export function settingsGroups(account: Account): SettingsGroup[] {
  if (account.suspended) return [{ title: "Safety", links: [SAFETY_GUIDE] }, ABOUT];

  const payout = account.payoutAccountId ? undefined : "Not set up";
  return [
    {
      title: "Borrowing and lending",
      links: [
        { icon: "heart-outline", title: "Saved outfits and searches", link: "/saved" },
        { icon: "wallet-outline", title: "Earnings", link: "/earnings" },
        {
          icon: "business-outline",
          title: "Payout account",
          link: "/payout-account",
          value: payout,
        },
      ],
    },
    {
      title: "Safety",
      links: [
        SAFETY_GUIDE,
        { icon: "ban-outline", title: "Blocked users", link: "/blocked-users" },
        { icon: "flag-outline", title: "Report a user", link: "/report-user" },
      ],
    },
    {
      title: "Settings",
      links: [
        { icon: "person-outline", title: "Name and campus", link: "/settings/details" },
        {
          icon: "notifications-outline",
          title: "Notification choices",
          link: "/notification-choices",
        },
        ...(account.hasPassword ? [CHANGE_PASSWORD] : []),
      ],
    },
    ABOUT,
  ];
}
