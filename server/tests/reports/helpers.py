async def get_report(client, period="month", **params):
    response = await client.get("/reports", params={"period": period, **params})
    return response.raise_for_status().json()


async def get_single_currency_report(client, period="month", **params):
    [currency_report] = (await get_report(client, period, **params))["currencies"]
    return currency_report
