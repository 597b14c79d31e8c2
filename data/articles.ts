export interface ArticleSection {
  readonly heading: string;
  readonly body: string;
  readonly isAppleOnly?: boolean;
}

export const PRIVACY_SECTIONS: readonly ArticleSection[] = [
  {
    heading: "Your wishes stay with you",
    body: "Moonpress has no account, no server and no analytics. Your photos and words are stored on this phone, and we never see them. They are also left out of the phone's cloud backup.",
  },
  {
    heading: "Photos",
    body: "Moonpress sees only the photos you pick. It keeps its own copy of each, without the location or camera details of the original.",
  },
  {
    heading: "Reminders, widgets and watch",
    body: "Your phone schedules reminders by itself. The day's line is passed to your widgets and your paired watch, where other people may see it. “Hide my words” in Settings keeps it off the lock screen and the watch face.",
  },
  {
    heading: "Backups and wallpapers",
    body: "These files leave the app only when you save them, and go only where you send them. A backup is not encrypted, so keep it somewhere private.",
  },
  {
    heading: "Purchases",
    body: "Your app store handles payment. Moonpress learns which plan you have, and nothing about you or your card.",
  },
  {
    heading: "Deleting everything",
    body: "Removing the app removes all that it stored. Save a backup first if you may want it again.",
  },
];

/** Part of the privacy page only in a build that shows ads. */
export const ADS_PRIVACY_SECTION: ArticleSection = {
  heading: "Ads",
  body: "The free plan loads ads over the network. Your photos and words are never shared with advertisers. Premium loads no ads.",
};

export const TERMS_SECTIONS: readonly ArticleSection[] = [
  {
    heading: "Using Moonpress",
    body: "You may use Moonpress and its artwork for your own boards and wallpapers, under your app store's standard licence terms. Your photos and words remain yours.",
  },
  {
    heading: "Subscriptions",
    body: "Monthly and yearly plans are charged to your store account at the price shown. They renew automatically unless you cancel in that account at least 24 hours before the period ends. The lifetime plan is a single payment.",
  },
  { heading: "Refunds", body: "Your app store decides on refunds, under its own rules." },
  {
    heading: "When Premium ends",
    body: "Nothing is deleted. Everything stays visible and editable, and you can add more once you are under the free limits. Premium colours, guides and papers return if you buy again.",
  },
  {
    heading: "Keeping your notebooks safe",
    body: "We hold no copy of your notebooks and cannot recover them from a lost phone, so save a backup now and then. The app is provided as it is. Nothing here limits your rights as a consumer.",
  },
];

export const WIDGET_SECTIONS: readonly ArticleSection[] = [
  {
    heading: "iPhone lock screen",
    isAppleOnly: true,
    body: "Hold the lock screen, choose Customise, tap the space under the clock and pick Moonpress.",
  },
  {
    heading: "Home screen",
    body: "Hold an empty part of the home screen, open the list of widgets and pick Moonpress.",
  },
  {
    heading: "Apple Watch",
    isAppleOnly: true,
    body: "Install Moonpress from the Watch app. Then hold the watch face, choose Edit and pick Moonpress as a complication.",
  },
  {
    heading: "They look after themselves",
    body: "The line changes each midnight. Open Moonpress once every three months to keep it going.",
  },
];
