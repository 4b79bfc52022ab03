export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: {
    en: 'English',
    es: 'Español',
  },
  unitsHint: 'For new projects. Change a project’s own units on its Plan tab.',
  quotesTitle: 'Quotes and documents',
  defaultPrices: 'Default prices',
  defaultPricesHint: 'Copied into each new project',
  businessDetails: 'Business details',
  businessDetailsHint: 'Printed on your documents',
  businessDetailsIntro:
    'These are printed on your quotes and plans. Leave out any that you don’t need.',
  business: {
    companyName: 'Company name',
    phone: 'Phone',
    email: 'Email',
    address: 'Address',
    licenseNumber: 'License number',
  },
  inkSaving: 'Ink-saving PDFs',
  inkSavingHint: 'Black lines and no fills, by default',
  subscription: 'Subscription',
  freePlan: 'Free plan: one project, with all checks, materials and costs.',
  premiumUntil: 'Premium is active. It renews or ends on {{date}}.',
  premiumUnconfirmed:
    'Connect to the internet to confirm your Premium subscription. All your projects are still here.',
  getPremium: 'Get Premium',
  manageSubscription: 'Manage subscription',
  disclaimerTitle: 'Before you build',
  disclaimer:
    'Results are estimates, not certified structural calculations. Consult a licensed engineer and your local building inspector before you build.',
  codeEdition:
    'Checks follow section R507 of the 2021 International Residential Code (IRC). Your local code, soil and snow load may require more.',
  acceptDisclaimer: 'I understand',
  wereReset:
    'Your settings and default prices could not be read, so they were reset. Your projects are not affected.',
  privacyTitle: 'Privacy',
  privacy:
    'Joistwright collects no data. Your projects and prices stay on this device unless you share them. The internet is used only to reach your app store for subscriptions.',
};
