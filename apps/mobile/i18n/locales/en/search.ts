export const search = {
  sections: { people: "People", jobs: "Jobs", companies: "Companies", projects: "Projects" },
  placeholders: {
    people: "Name, skill, employer or school",
    jobs: "Role, company or certificate",
    companies: "Company name",
    projects: "Project or topic",
  },
  filters: {
    category: "Category",
    country: "Country",
    memberType: "Member type",
    employer: "Employer",
    school: "School",
    clear: "Clear filters",
  },
  organizations: {
    employer: { placeholder: "Employer name", hint: "Type a past or present employer." },
    school: { placeholder: "School name", hint: "Type a school, college or university." },
    onYourProfile: "On your profile",
    useTypedName: "Use “{{name}}”",
  },
  recent: {
    title: "Recent searches",
    clear: "Clear recent searches",
    searchAgain: "Search for {{text}}",
  },
  results: {
    emptyTitle: "No one found",
    emptyMessage: "Check the spelling, or try a skill, employer or certificate.",
    emptyFilteredMessage: "No member matches all of these. Try removing a filter.",
    startOver: "Start a new search",
  },
  connections: {
    waiting_one: "{{count}} request is waiting for you",
    waiting_other: "{{count}} requests are waiting for you",
    noneWaiting: "Your network and requests",
  },
  suggestions: {
    title: "Suggested",
    emptyTitle: "No suggestions yet",
    emptyMessage: "Add where you’ve worked and studied to find your old crew and classmates.",
    completeProfile: "Complete your profile",
  },
  reasons: {
    employer: {
      separate: "Also worked at {{name}}",
      together: "With you at {{name}}, {{years}}",
    },
    school: {
      separate: "Also studied at {{name}}",
      together: "Studied with you at {{name}}, {{years}}",
    },
    sinceYear: "since {{year}}",
    category: "Also in {{name}}",
    categoryCount_one: "{{count}} category",
    categoryCount_other: "{{count}} categories",
    competencyCount_one: "{{count}} skill",
    competencyCount_other: "{{count}} skills",
    inCommon: "{{first}} in common",
    bothInCommon: "{{first}} and {{second}} in common",
  },
  people: {
    employer: "People who work or worked here",
    school: "People who study or studied here",
    emptyMessage: "No member lists {{name}} on their profile.",
  },
} as const;
