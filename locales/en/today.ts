export const today = {
  matsurat: 'Ma’tsurat',
  unfinishedSetup: 'Setup is not finished',
  usage: {
    title: 'Social, messaging and games today',
    left: '{{duration}} left within your limits',
    noneLeft: 'You have reached today’s limits',
    activity: 'See your week',
  },
};
