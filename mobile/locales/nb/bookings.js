export default {
  bookings: {
    period: 'Periode',
    periods: {
      upcoming: 'Kommende',
      active: 'Pågår',
      past: 'Tidligere',
    },
    role: 'Rolle',
    roles: {
      all: 'Alle',
      driver: 'Som sjåfør',
      owner: 'Som utleier',
    },
    empty: {
      upcoming: 'Ingen kommende bestillinger',
      active: 'Ingen bestillinger pågår',
      past: 'Ingen tidligere bestillinger',
      messageExplore: 'Finn en ledig plass i nabolaget, så havner bestillingen her.',
      messageMySpaces: 'Når noen bestiller plassen din, ser du det her.',
      goToExplore: 'Finn en plass',
      goToMySpaces: 'Til mine plasser',
    },
    status: {
      pending: 'Venter på svar',
      confirmed: 'Bekreftet',
      active: 'Pågår',
      completed: 'Fullført',
      cancelled: 'Avbestilt',
      rejected: 'Avslått',
    },
    with: {
      driver: 'Du leier av {{name}}',
      owner: '{{name}} leier av deg',
    },
    addressErased: 'adressen er slettet med utleiers konto',
    refunded: '{{amount}} refundert',
    summaryTitle: 'Se over og bekreft',
    stayLonger: 'Stå lenger',
    confirm: 'Bekreft',
    confirmAndPay: 'Bekreft og betal {{amount}}',
    needsVehicle: 'Legg til kjøretøyet ditt, så kan du bestille.',
    needsNotice: 'Utleier må godkjenne bestillingen, så den må starte om minst 30 minutter.',
    changeTimes: 'Endre tidsrom',
    terms: {
      title: 'Vilkår',
      rules: 'Regler for plassen',
      cancellation: 'Avbestilling',
      accept: 'Jeg godtar vilkårene, reglene og avbestillingsfristen',
      agreement:
        'Avtalen er mellom deg og utleier. {{product}} formidler bestillingen og betalingen, men eier ikke plassen. Du følger reglene for plassen og flytter kjøretøyet innen sluttiden.',
      freeSpace: 'Plassen er gratis, og du kan avbestille fram til start.',
      beforeDeadline: 'Avbestiller du senest {{deadline}}, får du tilbake alt: {{total}}.',
      afterDeadline: 'Etter det får du bare tilbake gebyret: {{fee}}.',
      deadlinePassed:
        'Så nær start får du bare tilbake gebyret på {{fee}} hvis du avbestiller en bekreftet bestilling. Fristen for full refusjon var {{deadline}}.',
      ownerCancels: 'Avbestiller utleier, får du alltid tilbake alt.',
      needsApproval:
        'Utleier må godkjenne bestillingen. Beløpet trekkes med én gang, og du får tilbake alt hvis den ikke blir godkjent eller utleier avbestiller.',
    },
    checkout: {
      title: 'Betaling',
      heldFor: 'Ikke betalt · holdes i {{time}}',
      resume: 'Fullfør betalingen',
      timeLeft: 'tid igjen',
      toPay: 'å betale',
      holding:
        'Vi holder av plassen til deg. Bestillingen blir til når betalingen har gått gjennom.',
      pay: 'Betal {{amount}}',
      otherCard: 'Prøv et annet kort',
      submitted:
        'Vi sjekker betalingen. Du kan trygt lukke appen; du finner den igjen under Bestillinger.',
      declined: 'Kortet ble avvist, og ingenting er trukket. Plassen er fortsatt holdt av.',
      timeout:
        'Vi fikk ikke svar på betalingen, og sjekker videre. Du kan prøve igjen; du blir aldri trukket to ganger.',
      unreachable: 'Betalingstjenesten svarer ikke akkurat nå. Vi prøver igjen.',
      giveUp: 'Gi slipp på plassen',
      giveUpMessage: 'Plassen blir ledig for andre, og ingenting blir trukket.',
      giveUpConfirm: 'Ja, gi slipp',
      endedTitle: 'Plassen er ikke holdt av lenger',
      ended: 'Ingenting er trukket. Er den fortsatt ledig, kan du bestille på nytt.',
      startAgain: 'Bestill på nytt',
      offerEndedTitle: 'Tilbudet gjelder ikke lenger',
      offerEnded:
        'Det ble trukket tilbake, eller forespørselen er avsluttet. Kortet ditt er ikke belastet.',
      toRequests: 'Se forespørslene dine',
      refundedTitle: 'Plassen kunne ikke bestilles',
      refunded: 'Den var ikke lenger ledig da betalingen kom. Du får tilbake alt: {{amount}}.',
    },
    detailTitle: 'Bestilling',
    price: 'Pris og betaling',
    history: 'Historikk',
    next: {
      pending: {
        driver:
          '{{name}} svarer innen {{answerBy}}. Ellers blir bestillingen avbestilt uten kostnad for deg.',
        owner:
          '{{name}} vil leie plassen. Svar innen {{answerBy}}, ellers blir bestillingen avbestilt.',
      },
      confirmed: {
        driver: 'Plassen er din fra {{start}}.',
        owner: '{{name}} kommer {{start}}. Sørg for at plassen er ledig da.',
      },
      active: {
        driver: 'Plassen er din til {{end}}.',
        owner: '{{name}} har plassen til {{end}}.',
      },
      completed: {
        driver: 'Oppholdet er over. Takk for at du parkerte hos en nabo.',
        owner: 'Oppholdet er over. Takk for at du delte plassen.',
      },
      rejected: {
        driver: '{{name}} sa nei. Det koster deg ingenting.',
        owner: 'Du avslo bestillingen.',
      },
      cancelled: {
        unanswered: 'Bestillingen ble avbestilt fordi utleier ikke svarte i tide.',
        byYou: 'Du avbestilte.',
        byOther: '{{name}} avbestilte.',
      },
    },
    accessNote: 'Slik kommer du inn',
    accessNoteFrom: 'Fra {{time}} ser du her hvordan du kommer inn.',
    call: 'Ring',
    message: 'Send melding',
    earlierStay: 'Oppholdet før dette',
    laterStay: 'Forlengelsen av oppholdet',
    actors: {
      driver: 'Sjåfør',
      owner: 'Utleier',
      system: 'Automatisk',
      admin: 'Administrator',
      operator: '{{product}}',
    },
    events: {
      book: 'Bestilt',
      accept: 'Godkjent',
      reject: 'Avslått',
      cancel: 'Avbestilt',
      lapse: 'Avbestilt uten svar',
      start: 'Startet',
      end: 'Avsluttet',
      refund: 'Refundert av utleier',
      claim: 'Meldt at det ikke gikk å parkere',
      object: 'Innsigelse fra utleier',
      claim_refunded: 'Avgjort: refusjon til sjåføren',
      claim_paid: 'Avgjort: leien går til utleier',
    },
    actions: {
      extend: 'Stå lenger',
      again: 'Bestill igjen',
      receipt: 'Kvittering',
      claim: 'Jeg fikk ikke parkert',
      object: 'Kom med innsigelse',
      refund: 'Refunder sjåføren',
      report: 'Rapporter',
      cancel: 'Avbestill',
    },
    accept: 'Godkjenn',
    accepted: 'Bestillingen er bekreftet',
    reject: 'Avslå',
    rejectTitle: 'Avslå bestillingen?',
    rejectConfirm: 'Ja, avslå',
    cancel: {
      title: 'Vil du avbestille?',
      confirm: 'Ja, avbestill',
      keep: 'Behold bestillingen',
      done: 'Bestillingen er avbestilt',
      paid: 'Betalt',
      refund: 'Refusjon',
      inFull: 'Du får tilbake alt, {{amount}}, til kortet du betalte med.',
      feeOnly:
        'Fristen gikk ut {{deadline}}. Du får tilbake gebyret, {{amount}}, og utleier beholder leien.',
      remainder:
        'Penger fra denne betalingen er allerede betalt tilbake, så refusjonen blir nå {{amount}}.',
      ownerTold: 'Utleier får beskjed, og plassen blir ledig for andre.',
      driverGets: 'Sjåføren får beskjed og får tilbake alt: {{amount}}.',
      driverTold: 'Sjåføren får beskjed.',
    },
    refundMessage:
      'Sjåføren får tilbake {{total}}, og du får ikke leien på {{rent}}. Dette kan ikke angres.',
    refundConfirm: 'Refunder {{total}}',
    claim: {
      intro: {
        claim:
          'Vi holder tilbake leien til utleier eller en administrator har sett på saken. Skjer ingenting på fem dager, får du pengene tilbake, med mindre utleier har kommet med innsigelse.',
        object:
          'En administrator kan avgjøre saken. Blir den ikke avgjort innen fristen, får du leien.',
      },
      whatHappened: 'Hva skjedde?',
      send: 'Send',
      driverSays: 'Sjåføren fikk ikke parkert',
      ownerSays: 'Utleiers innsigelse',
      states: {
        open: 'Leien holdes tilbake. Uten avgjørelse eller innsigelse innen {{time}} får sjåføren pengene tilbake.',
        objected: 'Leien holdes tilbake. Uten avgjørelse innen {{time}} går den til utleier.',
        refunded: 'Saken er avgjort: sjåføren får pengene tilbake.',
        paid: 'Saken er avgjort: leien går til utleier.',
      },
    },
    receipt: {
      title: 'Kvittering nr. {{number}}',
      share: 'Del kvitteringen',
      paidAt: 'Betalt',
      arrangedBy: 'Formidlet av',
      space: 'Plass',
      refunded: 'Refundert',
      net: 'Etter refusjon',
    },
  },
  errors: {
    over_limit_total: 'Et opphold kan koste høyst 20 000 kr. Velg et kortere tidsrom.',
    over_limit_holds:
      'Du har tre ubetalte bestillinger. Betal eller gi slipp på en av dem under Bestillinger.',
    over_limit_upcoming: 'Du kan ha høyst 30 kommende bestillinger.',
    over_limit_lapsed_holds:
      'Du har latt fem betalinger gå ut på tid det siste døgnet. Prøv igjen senere.',
    over_limit_cancellations:
      'Du har avbestilt fem betalte bestillinger det siste døgnet. Prøv igjen senere.',
  },
  reasons: {
    not_following: 'Forlengelsen må starte når oppholdet slutter',
  },
};
