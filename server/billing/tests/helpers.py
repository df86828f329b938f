def post_receipt(client, receipt, **fields):
    return client.post("/entitlement/verify", {"receipt": receipt, **fields})


def get_premium_state(response):
    return response.json()["premium"], response.json()["status"]
