// Runs in the merchant's page. The card form is a frame, so the merchant never sees its fields.
{
  const script = document.currentScript
  const gatewayOrigin = new URL(script.src).origin
  const frame = document.createElement('iframe')
  frame.title = 'Card gateway'
  frame.src = `${gatewayOrigin}/pay/${script.getAttribute('dataKey')}?language=${document.documentElement.lang}`
  frame.style.cssText = 'display:block;width:100%;border:0'
  document.getElementById('napas-widget-container').append(frame)

  window.addEventListener('message', ({ origin, data }) => {
    if (origin !== gatewayOrigin) return
    if (data.height) frame.style.height = `${data.height}px`
    if (data.napasResult) {
      const form = document.getElementById('merchant-form')
      const input = document.createElement('input')
      Object.assign(input, { type: 'hidden', name: 'napasResult', value: data.napasResult })
      form.append(input)
      form.submit()
    }
  })
}
