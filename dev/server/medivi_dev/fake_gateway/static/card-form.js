new ResizeObserver(() => {
  parent.postMessage({ height: document.body.offsetHeight }, '*')
}).observe(document.body)

for (const button of document.querySelectorAll('[data-card-number]')) {
  button.addEventListener('click', () => {
    const fields = document.forms[0].elements
    fields.number.value = button.dataset.cardNumber
    fields.holder.value = 'NGUYEN VAN A'
    fields.issueDate.value = '03/24'
    fields.number.focus()
  })
}

const { napasResult } = document.querySelector('[data-napas-result]')?.dataset ?? {}
if (napasResult) parent.postMessage({ napasResult }, '*')
