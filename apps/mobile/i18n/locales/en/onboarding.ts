export const onboarding = {
  progress: "{{step}} of {{stepCount}}",
  progressLabel: "Step {{step}} of {{stepCount}}",
  account: "Signed in as {{email}}",
  signOut: "Use another account",
  details: {
    title: "Tell us who you are",
    summary: "This is how colleagues and recruiters will find you.",
    name: "Full name",
    nameRequired: "Enter your name.",
    headline: "Headline",
    headlinePlaceholder: "For example, E&I Technician",
    headlineRequired: "Say what you do, or what you study.",
    memberType: "I’m a",
  },
  categories: {
    title: "Where do you work in energy?",
    earlyCareerTitle: "Which parts of energy interest you?",
    summary: "Pick up to five. They shape your feed.",
    continueWithCount: "Continue with {{count}}",
  },
  photo: {
    title: "Put a face to your name",
    summary: "A photo helps colleagues and classmates recognise you. You can also add one later.",
    label: "Profile photo",
    finish: "Finish",
  },
} as const;
