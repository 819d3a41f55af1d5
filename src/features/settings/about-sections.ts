type AboutSection = { title: string; topics: { title: string; text: string }[] };

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: 'Your data',
    topics: [
      {
        title: 'What is stored',
        text: 'Your events, claims, receipt photos, journeys, vehicles and rates are kept on this phone, outside its cloud backup. Location details are removed from every photo. An AI key is kept in the phone’s secure storage.',
      },
      {
        title: 'What is sent',
        text: 'Nothing, unless you turn on AI receipt reading. Then each receipt photo goes to the provider that you choose. There is no account, advertising or tracking.',
      },
      {
        title: 'What you share',
        text: 'Backups, audit packs and mileage logs go only where you send them, and are not encrypted. Daysack submits nothing to JPA or HMRC.',
      },
    ],
  },
  {
    title: 'Data sources',
    topics: [
      {
        title: 'UK daily rate and claim rules',
        text: 'JSP 752, Tri-Service Regulations for Expenses and Allowances, version 66.1 (May 2026). Ministry of Defence, © Crown copyright.',
      },
      {
        title: 'Overseas estimates',
        text: 'Worked out from HMRC’s expenses rates for employees travelling outside the UK, which apply from April 2019. They are not MOD limits. HM Revenue & Customs, © Crown copyright.',
      },
      {
        title: 'Exchange and mileage rates',
        text: 'HMRC’s monthly exchange rates for January 2027, and its approved mileage rates. HM Revenue & Customs, © Crown copyright.',
      },
      {
        title: 'Countries, flags and type',
        text: 'Country names, capitals and currencies are from countries-list, flags from country-flag-icons and icons from Lucide. The typeface is Inter.',
      },
    ],
  },
];
