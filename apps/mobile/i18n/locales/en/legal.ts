const terms = {
  title: "Terms of use",
  tab: "Terms",
  summary: "What you can expect from Crewgrid, and what we ask of you.",
  sections: [
    {
      heading: "Your account",
      paragraphs: [
        "Crewgrid is for people who work in, study or take an interest in energy. Use your real name, keep one account, and keep your password and sign-in codes to yourself.",
        "By using Crewgrid you accept these terms and the community rules. You can stop at any time by deleting your account in Settings.",
      ],
    },
    {
      heading: "What you post",
      paragraphs: [
        "What you write and upload stays yours. You allow us to store it, resize it and show it to the people it is meant for, for as long as it is on Crewgrid.",
        "Post only what you have the right to share. Your employer’s drawings, data and site photos may not be yours to publish.",
      ],
    },
    {
      heading: "Jobs and certificates",
      paragraphs: [
        "Companies write their own jobs and make their own decisions. Crewgrid is not an employer or an agency, and rejects nobody automatically.",
        "The verified mark means that a moderator accepted the company’s website and registration number. It is not a guarantee of any job.",
        "Members enter their own certificates, and we don’t check them with the issuer. A certificate match or an expiry reminder is a help, not proof that anyone is qualified or fit to work.",
      ],
    },
    {
      heading: "What it costs",
      paragraphs: [
        "Crewgrid is free for members, and companies can post jobs for free.",
        "Premium is ordered for 1 or 12 months and paid by invoice. It starts when we confirm the payment and does not renew by itself. When it ends, branding, sponsoring and applicant review stop, and nothing is deleted.",
      ],
    },
    {
      heading: "Applicants’ data",
      paragraphs: [
        "If you manage a company, use what applicants send you only to fill the job they applied for. You are responsible for any copy that you download or export.",
      ],
    },
    {
      heading: "Moderation",
      paragraphs: [
        "Moderators can hide content and suspend accounts that break these terms or the community rules. We tell you when your content is hidden, and show you the reason for a suspension when you try to sign in.",
      ],
    },
    {
      heading: "Limits of the service",
      paragraphs: [
        "Crewgrid may sometimes be unavailable. Advice from members does not replace your site’s procedures, and news stories belong to the publishers that they link to.",
        "For a question about these terms, use Send feedback in Settings.",
      ],
    },
  ],
} as const;

const privacy = {
  title: "Privacy policy",
  tab: "Privacy",
  summary: "What Crewgrid stores about you, who sees it, and how you take it back.",
  sections: [
    {
      heading: "What we store",
      paragraphs: [
        "Your email address, a hash of your password, your profile, and what you do here: posts, messages, connections, applications, uploads, saved jobs and searches, reports and feedback. If you allow notifications, we also store your device’s push address.",
        "We use this to run Crewgrid, for example to suggest people and to match your certificates to jobs. The app has no advertising trackers or analytics, and never reads your contacts or location.",
      ],
    },
    {
      heading: "What other members see",
      paragraphs: [
        "Signed-in members see your profile, posts, comments, forum activity and projects, unless one of you has blocked the other. Your profile photo can also be opened by anyone who has its exact link.",
        "Your email address, phone number, medical certificates and any certificate that you mark private are not shown on your profile, and search does not match on them.",
        "We remove location and camera details from every photo that you upload.",
      ],
    },
    {
      heading: "What a company sees",
      paragraphs: [
        "When you apply, that company’s admins get your CV, cover note, email address, phone number and certificates, including medicals.",
        "Withdrawing ends their access to your CV and private details, but can’t recall a copy that they have already downloaded.",
      ],
    },
    {
      heading: "Messages and reports",
      paragraphs: [
        "A conversation is shown only to its two members. Messages are stored on our server and are not end-to-end encrypted.",
        "A report gives moderators a copy of the content as it was at that moment, even if it is later edited or deleted. For a message, they see that one message and not the conversation. The author is never told who reported it.",
      ],
    },
    {
      heading: "On your device",
      paragraphs: [
        "The app keeps your drafts and recently viewed content on your device, so that it works offline. Signing out removes them.",
        "If the app crashes, it may send a technical report to Sentry, a crash-reporting service. Those reports and our server logs hold no password, sign-in token, email address or message text. Emails and push notifications pass through the services that deliver them.",
      ],
    },
    {
      heading: "Download or delete your data",
      paragraphs: [
        "Download my data, in Settings, gives you your account, profile and activity in one file.",
        "Deleting your account removes your profile, posts, comments, likes, follows, connections, applications and every file that you uploaded. Your messages, threads and replies stay, from “Deleted member”, so that other people’s conversations still make sense.",
        "For a question about your data, use Send feedback in Settings.",
      ],
    },
  ],
} as const;

const communityRules = {
  title: "Community rules",
  tab: "Rules",
  summary: "Treat people here as you would a crew that you’ll be working with again.",
  sections: [
    {
      heading: "Be who you say you are",
      paragraphs: [
        "List only the jobs and certificates that you have really held. Don’t pose as another person, or run a page for a company that you don’t represent.",
      ],
    },
    {
      heading: "Real jobs only",
      paragraphs: [
        "Post a job only if it exists and you may hire for it. Never collect CVs for a job that doesn’t exist.",
        "Never ask an applicant to pay for a visa, a medical, training or an interview. If someone asks you to, don’t pay: report it as a fake job.",
      ],
    },
    {
      heading: "Respect each other",
      paragraphs: [
        "Disagree with the idea, not the person. Harassment, threats, hate and unwanted sexual messages have no place here.",
      ],
    },
    {
      heading: "Keep people and sites safe",
      paragraphs: [
        "Don’t encourage anyone to bypass a safety system or a permit. Don’t share confidential data, site security details or someone else’s private information.",
      ],
    },
    {
      heading: "No spam",
      paragraphs: [
        "Don’t send bulk messages, repeat the same post or advertise unrelated products.",
      ],
    },
    {
      heading: "When a rule is broken",
      paragraphs: [
        "Choose Report in the menu of a post, comment, thread, reply, project, job, company or profile, or press and hold a message. The author won’t know that it was you. You can also block a member from their profile.",
        "A moderator decides each report. Hidden content stays visible only to its author and to moderators. Serious or repeated breaches lead to suspension.",
        "If you think that we hid something by mistake, tell us through Send feedback in Settings.",
      ],
    },
  ],
} as const;

export const legal = { terms, privacy, "community-rules": communityRules } as const;
