export const en = {
  shift: 'Shift',
  onTime: 'On time',
  deviation: { in: 'Late {{duration}}', out: 'Early {{duration}}' },
  distanceFromOffice: '{{distance}} from the office',
  missingOut: 'No out-tap',
  disallowed: 'Tap disallowed',
  excused: 'Excused',
  greeting: {
    morning: 'Good morning,',
    lateMorning: 'Good morning,',
    afternoon: 'Good afternoon,',
    lateAfternoon: 'Good afternoon,',
    evening: 'Good evening,',
  },
  today: {
    shift: 'Today’s shift',
    noSchedule: 'No schedule yet',
    tapTime: { in: 'Arrived', out: 'Left' },
    remaining: '{{duration}} until the shift ends',
    shiftEnded: 'The shift has ended. Remember to tap out.',
    lastTap: 'Last tap: {{time}} · {{distance}} from the office',
    complete: 'Today’s taps are complete',
    holidayHint: 'Today is a holiday. No tap is needed.',
    leaveHint: 'Your leave is approved. No tap is needed.',
    dayOffHint: 'This is not a work day. The tap is kept and changes no figure.',
    usePhone: 'Tap from your phone',
    usePhoneHint:
      'A browser cannot tell a real location from a fake one, so taps need the Tapak app.',
    thisMonth: 'This month',
  },
  week: {
    title: 'This week’s schedule',
    today: 'Today',
    onTimeUntil: 'On time until {{time}}',
    noScheduleHint: 'Ask your administrator to set your working hours.',
    approvedLeave: 'Approved leave',
    radius: 'Tap within {{radius}} of the village office.',
    startsOn: 'Attendance in your village counts from {{date}}.',
    notStarted:
      'Attendance in your village does not count yet. Your administrator sets the start date.',
  },
  location: {
    accuracy: 'GPS accuracy',
    searching: 'Searching',
    good: 'Good · {{accuracy}}',
    weak: 'Weak · {{accuracy}}',
    locating: 'Finding your location',
    locatingHint: 'If this takes long, move outdoors.',
    inside: 'You are at the office',
    checkAgain: 'Check again',
    advice: {
      mock: 'Turn off the fake location, then check again. This attempt is recorded.',
      mockApps:
        'Uninstall {{apps}}, or ask your administrator to allow it. This attempt is recorded.',
      no_office: 'You can tap once the pin is set.',
      weak_gps: 'Wait a moment under open sky. This updates by itself.',
      outside_radius: 'Walk to the office. This updates as you move.',
    },
    problem: {
      denied: {
        title: 'Location access is needed',
        message:
          'Tapak needs your location to confirm that you are at the office, and reads it only while this screen is open.',
      },
      approximate: {
        title: 'Precise location is needed',
        message:
          'Tapak gets only your approximate location, which cannot show that you are at the office. Turn on precise location in Settings.',
      },
      services_off: {
        title: 'GPS is off',
        message: 'Turn on Location in your phone’s settings, then check again.',
      },
      unavailable: {
        title: 'Your location could not be read',
        message: 'Make sure that GPS is on, move outdoors, then check again.',
      },
    },
  },
  capture: {
    step: { location: 'Location', selfie: 'Selfie', confirm: 'Confirm' },
    progress: 'Step {{number}} of {{total}}: {{name}}',
    continue: 'Continue to selfie',
    faceHint: 'Fit your face inside the oval',
    takeSelfie: 'Take selfie',
    yourSelfie: 'Your selfie',
    retake: 'Retake',
    selfieExpired: 'This selfie is no longer recent. Take a new one.',
    submit: 'Submit',
    offlineHint:
      'You can continue as soon as you have a signal. If it stays down, ask for a correction later from History.',
    early: {
      title: 'Leave before the shift ends?',
      message:
        'Your shift ends in {{duration}}. Tapping out now counts as early leave and may reduce your pay. It cannot be undone.',
      confirm: 'Tap out early',
      cancel: 'Not yet',
    },
    recorded: { in: 'Tapped in at {{time}}', out: 'Tapped out at {{time}}' },
  },
  failure: {
    notRecorded: 'Attendance not recorded',
    offline: {
      title: 'No connection, attendance not recorded',
      message: 'Retry once you have a signal.',
    },
    no_fix: {
      title: 'Attendance not recorded',
      message: 'The GPS signal was lost. Move outdoors, then retry.',
    },
    unconfirmed: {
      title: 'Attendance not confirmed',
      message: 'The server did not answer. Retry: a tap is never recorded twice.',
    },
  },
  history: {
    empty: 'No attendance yet',
    emptyHint: 'Taps and leave in this month will appear here.',
    column: { date: 'Date', selfie: 'Selfie', taps: 'Taps', status: 'Status' },
    lateOrEarly: 'Late or early',
    excusedLegend: '* Excused by a correction or a dispensation',
  },
  figures: {
    title: 'Monthly recap',
    through: 'up to {{date}}',
    final: 'Final',
    pending: 'Figures appear once the first recorded day has ended.',
    attendance: 'Attendance',
    deduction: 'Deduction',
    workDays: 'Work days',
    term: {
      late: '{{eventCount}} late × {{rate}}',
      early: '{{eventCount}} early × {{rate}}',
      absent: '{{eventCount}} absent × {{rate}}',
    },
    capped: '{{equation}}, capped at {{cap}} a month',
    noRule: 'No deduction rule applies to this month.',
  },
  day: {
    title: 'Day detail',
    onTimeUntil: 'On time until',
    noRecord: 'There is no record for this date',
    openSelfie: 'View the {{kind}} selfie',
    missingOutHint: 'A day without an out-tap counts as one early leave.',
    disallowedHint: 'The day is judged without this tap.',
    excusedHint: {
      in: 'The arrival counts as on time, by a correction or a dispensation.',
      out: 'The departure counts as on time, by a correction or a dispensation.',
      day: 'The whole day counts as on time, by a correction or a dispensation.',
    },
  },
} as const;
