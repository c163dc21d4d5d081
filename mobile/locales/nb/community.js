export default {
  community: {
    saved: 'Lagret',
    list: {
      title: 'Markedsplasser',
      search: 'Søk på navn',
      example: 'Borettslag, sameie eller gate',
      emptyTitle: 'Fant ingen markedsplasser',
      emptyMessage: 'Prøv et annet navn, eller start en for borettslaget eller gata di.',
    },
    marketplace: {
      title: 'Markedsplass',
      visibility: {
        open: 'Åpen',
        private: 'Privat',
      },
      away: '{{distance}} unna',
      radius: '{{distance}} radius',
      members_one: '{{count}} medlem',
      members_other: '{{count}} medlemmer',
      invite: 'Del invitasjonslenke',
      invitation: 'Bli med i {{name}} på {{product}}: {{link}}',
      spaces: 'Plasser',
      noSpacesTitle: 'Ingen plasser ennå',
      noSpacesMessage: 'Plassene som medlemmene legger ut, kommer hit.',
    },
    membership: {
      status: {
        admin: 'Administrator',
        approved: 'Medlem',
        pending: 'Venter på godkjenning',
        rejected: 'Avslått',
        removed: 'Fjernet',
      },
      outside: {
        open: 'Alle kan bestille her. Bli med for å leie ut din egen plass.',
        private: 'Bare medlemmer kan se og bestille plassene her.',
      },
      join: 'Bli med',
      request: 'Be om å bli med',
      note: 'Melding til administrator (valgfritt)',
      noteHint: 'For eksempel leilighetsnummer, så de vet hvem du er.',
      send: 'Send forespørsel',
      waiting: 'Forespørselen er sendt. En administrator svarer på den.',
      withdraw: 'Trekk forespørselen',
      turnedAway: {
        rejected: 'Forespørselen ble avslått. Du kan spørre igjen fra {{time}}.',
        removed: 'En administrator har fjernet deg. Du kan be om å bli med igjen fra {{time}}.',
      },
      leave: 'Forlat markedsplassen',
      leaveTitle: 'Forlate {{name}}?',
      leaveConfirm: 'Forlat',
      leaveMessage:
        'Plassene dine her blir skjult. Bestillinger som alt er gjort, gjelder fortsatt.',
      leaveAlone:
        'Du er eneste medlem, så markedsplassen blir lagt ned for godt. Bestillinger som alt er gjort, gjelder fortsatt.',
    },
    form: {
      start: 'Start en markedsplass',
      title: 'Ny markedsplass',
      create: 'Opprett markedsplass',
      name: 'Navn',
      nameHint: 'Det naboene vil søke etter. Alle kan se det.',
      centre: 'Midt i området',
      radius: 'Radius (km)',
      radiusHint: '0,05 til 50. Plassene må ligge innenfor.',
      visibility: 'Hvem kan se plassene?',
      visibilityHint: {
        private: 'Bare medlemmer kan se og bestille dem.',
        open: 'Alle kan se og bestille dem.',
      },
      opening:
        'Når du åpner den, settes alle plassene på pause til utleieren selv velger å dele med alle.',
      approval: 'Godkjenn nye medlemmer',
      approvalOn: 'En administrator svarer på hver forespørsel.',
      approvalOff: 'Hvem som helst kan bli med straks.',
      fee: 'Plattformgebyret er {{percent}} %. Det settes av operatøren.',
    },
    profile: {
      edit: 'Rediger profil',
      phone: 'Telefon',
      sections: {
        parking: 'Parkering og penger',
        neighbourhood: 'Nabolag',
        account: 'Konto',
      },
    },
    blocked: {
      title: 'Blokkerte brukere',
      unblock: 'Opphev',
      unblockNamed: 'Opphev blokkeringen av {{name}}',
      emptyTitle: 'Du har ikke blokkert noen',
      emptyMessage: 'Du kan blokkere noen fra menyen i en samtale.',
    },
    account: {
      export: 'Last ned mine data',
      exportFile: '{{product}}-mine-data-{{date}}.json',
      signOutTitle: 'Logge ut?',
      signOutMessage:
        'Bestillinger og meldinger fjernes fra denne enheten til du logger inn igjen.',
      delete: 'Slett konto',
      deleteTitle: 'Slette kontoen din?',
      deleteMessage:
        'Opplysningene, kjøretøyene, plassene, bildene og meldingene dine slettes. Betalinger beholdes for regnskapet, og penger du har til gode, blir utbetalt.',
      sure: 'Jeg forstår at dette ikke kan angres',
      deleted: 'Kontoen din er slettet',
    },
    admin: {
      title: 'Mine markedsplasser',
      entry: 'Administrer markedsplasser',
      settings: 'Innstillinger',
      find: 'Finn markedsplasser',
      emptyTitle: 'Du er ikke med i noen ennå',
      emptyMessage:
        'Finn den for borettslaget eller gata di, eller start den selv og slipp inn naboene.',
      nothingHere: 'Ingenting her nå',
      sections: {
        pending: {
          title: 'Vil bli med',
          empty: 'Del invitasjonslenken, så kommer forespørslene hit.',
        },
        reports: {
          title: 'Åpne rapporter',
          empty: 'Rapporter om brukere, plasser og meldinger kommer hit.',
        },
        claims: {
          title: 'Fikk ikke parkert',
          empty: 'Når en sjåfør ikke fikk parkert, avgjør du her hvem som får pengene.',
        },
        members: {
          title: 'Medlemmer',
          empty: 'De som er godkjent, står her.',
        },
        listings: {
          title: 'Annonser',
          empty: 'Plassene som medlemmene legger ut, kommer hit.',
        },
      },
    },
    members: {
      asked: 'Spurte {{date}}',
      approve: 'Godkjenn',
      approved: '{{name}} er nå medlem',
      reject: 'Avslå',
      rejectQuestion: 'Gi {{name}} avslag?',
      rejectMessage: 'Personen kan spørre igjen om 7 dager.',
      removeQuestion: 'Fjerne {{name}}?',
      removeMessage:
        'Plassene til personen blir skjult, og bestillinger gjelder fortsatt. Personen kan be om å bli med igjen om 7 dager.',
      make: {
        admin: {
          title: 'Gjør til admin',
          question: 'Gjøre {{name}} til administrator?',
        },
        member: {
          title: 'Fjern adminrolle',
          question: 'Gjøre {{name}} til vanlig medlem?',
        },
      },
      adminPowers:
        'En administrator godkjenner og fjerner medlemmer, også andre administratorer, behandler rapporter og endrer innstillingene.',
    },
    listings: {
      hidden: 'Vises ikke i søk',
      remove: 'Fjern annonse',
      removeQuestion: 'Fjerne «{{title}}»?',
      removeMessage: 'Dette kan ikke angres. Bestillinger som alt er gjort, gjelder fortsatt.',
    },
    reports: {
      reported: 'Ble rapportert {{date}}',
      space: 'Annonsen',
      removedSpace: 'Annonsen, som nå er fjernet',
      message: 'Meldingen',
      text: 'I rapporten står det',
      resolve: 'Lukk saken',
      resolveQuestion: 'Lukke saken?',
      resolveMessage: 'Den forsvinner fra listen for alle administratorer.',
    },
    claims: {
      driver: '{{name}}, sjåfør',
      owner: '{{name}}, utleier',
      paid: 'Sjåføren betalte {{amount}}.',
      noAnswer: 'Har ikke svart.',
      final: 'Avgjørelsen er endelig.',
      refund: {
        title: 'Refunder',
        question: 'Refundere {{amount}} til {{name}}?',
        fallback: 'Uten avgjørelse innen {{time}} får sjåføren refusjon.',
      },
      pay_owner: {
        title: 'Betal utleier',
        question: 'Utbetale {{amount}} til {{name}}?',
        fallback: 'Uten avgjørelse innen {{time}} får utleieren betalt.',
      },
    },
    about: {
      title: 'Om {{product}}',
      operator: 'Kontakt operatøren',
      build: 'Versjon {{version}} ({{commit}}), bygd {{time}}',
      terms: {
        title: 'Vilkår',
        role: '{{product}} formidler bestilling og betaling mellom privatpersoner og eier ingen plasser. Avtalen har du med den andre parten. Utleieren må ha rett til å leie ut plassen, og sjåføren må følge reglene for den.',
        payment:
          'Du betaler leie for hver påbegynte time, pluss plattformgebyr, når du bestiller. Utleieren får leiebeløpet 24 timer etter at parkeringen er slutt.',
        cancellation:
          'Avbestiller du innen fristen for plassen, får du alt tilbake, senere bare gebyret. Hvis utleieren avbestiller, avslår eller ikke svarer, får du alt tilbake.',
        claims:
          'Fikk du ikke parkert, melder du fra i bestillingen innen 24 timer etter slutt. Utleieren kan refundere, ellers avgjør en administrator eller operatøren.',
        conduct:
          'Administratorer kan fjerne annonser og medlemmer, og operatøren kan stenge en konto som misbrukes.',
      },
      privacy: {
        title: 'Personvern',
        stored:
          'Vi lagrer navn, e-post, telefonnummer og kjøretøy, og plassene, forespørslene, bestillingene og meldingene dine. Posisjonen din brukes til søk og lagres bare som stedet for en forespørsel eller annonse.',
        shared:
          'Andre ser navnet ditt. Bare den andre parten i en bekreftet bestilling ser telefonnummer og registreringsnummer, til ett døgn etter slutt. En administrator ser en melding bare hvis den blir rapportert.',
        services:
          'Stripe håndterer kort og utbetalinger, og vi ser aldri kortnummeret ditt. Mobilappen kan hente kart fra Google og sende krasjrapporter til Firebase.',
        rights:
          'Under Profil kan du laste ned dataene dine og slette kontoen. Betalinger beholdes for regnskapet.',
      },
      credits: {
        title: 'Kilder',
        addresses: 'Adresser: © Kartverket, CC BY 4.0. Steder: © GeoNames, CC BY 4.0.',
        fonts:
          'Skrifter: Inter og Advent Pro, SIL Open Font License. Ikoner: Material Design Icons, Apache 2.0.',
      },
    },
    report: {
      title: 'Rapporter',
      about: 'Hva gjelder det?',
      reason: 'Årsak',
      reasons: {
        spam: 'Spam',
        offensive: 'Støtende',
        fraud: 'Svindel',
        wrong_info: 'Feil informasjon',
        other: 'Annet',
      },
      text: 'Hva har skjedd? (valgfritt)',
      privacy:
        'Går til markedsplassens administratorer eller til operatøren. Den du rapporterer, får ikke vite hvem du er.',
      send: 'Send rapport',
      sent: 'Takk. Rapporten er sendt.',
    },
    block: {
      title: 'Blokkere {{name}}?',
      message:
        'Dere ser ikke hverandres plasser, forespørsler eller meldinger, og kan ikke bestille hos hverandre. Bestillinger dere alt har, gjelder fortsatt. Du kan angre under Profil.',
      confirm: 'Blokker',
      done: '{{name}} er blokkert',
    },
  },
  reasons: {
    choose_centre: 'Søk etter en adresse eller et sted, og velg fra listen',
    choose_reason: 'Velg en årsak',
    yourself: 'Du kan ikke gjøre dette med deg selv',
  },
};
