export const activity = {
  grantAccess: 'Grant usage access to see your day',
  previousWeek: 'Previous 7 days',
  nextWeek: 'Next 7 days',
  axisHours: '{{hours}}h',
  axisMinutes: '{{minutes}}m',
  pauseCount_one: 'You paused once',
  pauseCount_other: 'You paused {{count}} times',
  outcomes: {
    closed_one: 'Closed the app once',
    closed_other: 'Closed the app {{count}} times',
    grace_one: 'Continued once',
    grace_other: 'Continued {{count}} times',
    abandoned_one: 'Left early once',
    abandoned_other: 'Left early {{count}} times',
  },
};
