/** Bundled artwork. All are square except `warrior`, which is 4:3. */
export const illustrations = {
  balance: require('../../assets/illustrations/balance.webp'),
  dancing: require('../../assets/illustrations/dancing.webp'),
  father: require('../../assets/illustrations/father.webp'),
  meditation: require('../../assets/illustrations/meditation.webp'),
  motherAndBaby: require('../../assets/illustrations/mother-and-baby.webp'),
  pregnant: require('../../assets/illustrations/pregnant.webp'),
  strength: require('../../assets/illustrations/strength.webp'),
  stretch: require('../../assets/illustrations/stretch.webp'),
  warrior: require('../../assets/illustrations/warrior.webp'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof illustrations;
