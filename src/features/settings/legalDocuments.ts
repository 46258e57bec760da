import { MAX_PAST_EVENT_COUNT } from '../../core/events/eventCollection';
import { FREE_EVENT_CAP } from '../../core/pro/eventCap';

interface LegalDocument {
  title: string;
  sections: { title: string; text: string }[];
}

const PRIVACY_DOCUMENT: LegalDocument = {
  title: 'Privacy and credits',
  sections: [
    {
      title: 'Your data',
      text: `Doorby has no account, server, adverts or analytics, and sends nothing to us. Your plans, your latest ${MAX_PAST_EVENT_COUNT} past events, your routines and your settings are stored on this phone, and are part of its own backup if you use one. "Delete all data" removes them from the phone.`,
    },
    {
      title: 'Location and addresses',
      text: "Your position is read only while you estimate a commute. An address you type goes to your phone's own geocoder, with the area you're starting from, and the phone may pass both to Apple, Google or its maker. Doorby saves the destination's name, the travel mode and the minutes, and never any coordinates.",
    },
    {
      title: 'Calendar',
      text: 'With calendar sync on, Doorby reads the calendar you choose, on this phone, and never changes it. It saves only the items you import.',
    },
    {
      title: 'Reminders and the widget',
      text: 'These are made on this phone. They can show event and task names on your lock screen and home screen.',
    },
    {
      title: 'Subscription',
      text: 'Doorby asks the App Store or Google Play whether you have Pro. They handle payment under their own privacy policies. Doorby stores only whether Pro is active and until when.',
    },
    {
      title: 'Credits',
      text: [
        'Cities and districts: adapted from GeoNames (geonames.org), CC BY 4.0.',
        'Airports: OurAirports (ourairports.com), public domain.',
        'Icons: Font Awesome Free (fontawesome.com), CC BY 4.0.',
        'Typeface: Pretendard by Kil Hyung-jin, SIL Open Font License 1.1.',
      ].join('\n\n'),
    },
  ],
};

const TERMS_DOCUMENT: LegalDocument = {
  title: 'Terms',
  sections: [
    {
      title: 'Using Doorby',
      text: `Doorby is free for up to ${FREE_EVENT_CAP} upcoming events at a time. It is licensed to you under the standard terms of the store you got it from.`,
    },
    {
      title: 'Doorby Pro',
      text: "Pro is a subscription, charged to your store account at the price and for the period shown before you confirm. It renews automatically unless you cancel at least 24 hours before the period ends. You can cancel in your store's subscription settings; deleting Doorby or its data doesn't cancel it. The store handles refunds.",
    },
    {
      title: 'If Pro ends',
      text: `Your events and routines stay. You can add events again once you have fewer than ${FREE_EVENT_CAP} upcoming.`,
    },
    {
      title: 'Estimates and reminders',
      text: "Commute times are estimates from distance alone. Your phone can silence or delay a reminder. Doorby is provided as it is and can't guarantee that you arrive on time, so leave extra room when it matters. Your statutory rights aren't affected.",
    },
  ],
};

export const LEGAL_DOCUMENTS = {
  privacy: PRIVACY_DOCUMENT,
  terms: TERMS_DOCUMENT,
};
