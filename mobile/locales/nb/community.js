export default {
  community: {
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
  reasons: { choose_reason: 'Velg en årsak', yourself: 'Du kan ikke gjøre dette med deg selv' },
};
