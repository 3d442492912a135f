import re


def test_page_links_to_the_app(anonymous, invite_code):
    response = anonymous.get(f"/join/{invite_code.lower()}")

    assert f'href="squeaky://join/{invite_code}"' in response.text


def test_page_shows_the_code_in_groups_of_four(anonymous, invite_code):
    response = anonymous.get(f"/join/{invite_code}")

    assert "-".join(re.findall("....", invite_code)) in response.text


def test_names_stay_text(anonymous, owner):
    owner.patch("/members/me", json={"displayName": "<i>Olga</i>"})
    invite_code = owner.create_invite(owner.share_board(name="</title><b>Tom & Jo"))

    html = anonymous.get(f"/join/{invite_code}").text

    assert "&lt;i&gt;Olga&lt;/i&gt;" in html
    assert "&lt;/title&gt;&lt;b&gt;Tom &amp; Jo" in html
    assert "<b>" not in html


def test_expired_invite_is_no_longer_valid(anonymous, expired_code):
    response = anonymous.get(f"/join/{expired_code}")

    assert response.status_code == 410
    assert "This invitation is no longer valid" in response.text


def test_unknown_invite_is_no_longer_valid(anonymous):
    response = anonymous.get("/join/ABCD%00")

    assert response.status_code == 404
    assert "This invitation is no longer valid" in response.text


def test_font_of_the_page_is_served(anonymous, invite_code):
    font_path = re.search(r'url\("(.+?)"\)', anonymous.get(f"/join/{invite_code}").text)[1]

    assert anonymous.get(font_path).content.startswith(b"wOF2")
