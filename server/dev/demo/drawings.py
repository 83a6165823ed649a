"""The demo clinic's pictures: stylized portraits and till receipts."""

import math

from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

SIZE = (1200, 1600)
SKIN_COLOR = "#E3B595"
SKIN_SHADOW_COLOR = "#CF9E7F"
HAIR_COLOR = "#43302A"
LIP_COLOR = "#B06F5C"
INK_COLOR = "#3A4150"
HEAD_BOX = (340, 330, 860, 1050)


def create_backdrop(top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color).resize(SIZE)


def draw_hair(image: Image.Image, center_x: int, hair_loss: float) -> None:
    """hair_loss, from 0 to 1, moves the hairline back, most of all at the temples."""
    mask = Image.new("L", SIZE)
    canvas = ImageDraw.Draw(mask)
    canvas.rounded_rectangle((324, 280 + round(hair_loss * 32), 876, 1000), 265, fill=255)
    hairline = []
    for distance in range(-225, 226, 3):
        ratio = abs(distance) / 225
        recession = hair_loss * (35 + 50 * math.exp(-(((ratio - 0.62) / 0.3) ** 2)))
        hairline.append((center_x + distance, 720 - 245 * (1 - ratio**4) ** 0.35 - recession))
    canvas.polygon([(0, 720), *hairline, (SIZE[0], 720), SIZE, (0, SIZE[1])], fill=0)
    image.paste(HAIR_COLOR, mask=mask)


def draw_face(canvas: ImageDraw.ImageDraw, center_x: int) -> None:
    for eye_x in (center_x - 100, center_x + 100):
        canvas.arc((eye_x - 70, 625, eye_x + 70, 725), 220, 320, fill=HAIR_COLOR, width=16)
        canvas.ellipse((eye_x - 17, 685, eye_x + 17, 727), fill=HAIR_COLOR)
    canvas.arc((center_x - 40, 770, center_x + 40, 830), 20, 160, fill=SKIN_SHADOW_COLOR, width=13)
    canvas.arc((center_x - 100, 800, center_x + 100, 925), 40, 140, fill=LIP_COLOR, width=14)


def draw_portrait(turn: int, hair_loss: float, shirt_color: str, wall_color: str) -> Image.Image:
    """turn is -1, 0 or 1 for the left, front and right view."""
    image = create_backdrop("#D5DCE6", wall_color)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((130, 1140, 1070, 2000), 300, fill=shirt_color)
    canvas.rounded_rectangle((475, 900, 725, 1260), 125, fill=SKIN_SHADOW_COLOR)
    for left in (295, 815):
        ear_left = left - turn * 22
        canvas.ellipse((ear_left, 680, ear_left + 90, 830), fill=SKIN_SHADOW_COLOR)
    canvas.rounded_rectangle(HEAD_BOX, 258, fill=SKIN_COLOR)
    draw_face(canvas, SIZE[0] // 2 + turn * 60)
    draw_hair(image, SIZE[0] // 2 + turn * 20, hair_loss)
    # Pillow draws shapes without antialiasing.
    return image.filter(ImageFilter.GaussianBlur(1))


def draw_receipt(clinic_name: str, date_text: str, label: str, amount_text: str) -> Image.Image:
    paper = Image.new("RGBA", SIZE)
    canvas = ImageDraw.Draw(paper)
    torn_edge = [(x, 1330 if x % 60 == 0 else 1360) for x in range(960, 239, -30)]
    canvas.polygon([(240, 230), (960, 230), *torn_edge], fill="#FDFCF8")
    for position, text, font_size, anchor in (
        ((600, 380), clinic_name, 68, "mm"),
        ((600, 470), date_text, 38, "mm"),
        ((310, 680), label, 44, "lm"),
        ((890, 680), "x 1", 44, "rm"),
        ((310, 910), "Total", 44, "lm"),
        ((890, 910), amount_text, 60, "rm"),
        ((600, 1190), "Thank you", 38, "mm"),
    ):
        canvas.text(position, text, INK_COLOR, ImageFont.load_default(font_size), anchor)
    for y in (570, 790, 1030):
        for x in range(310, 890, 30):
            canvas.line((x, y, x + 14, y), fill="#B4BAC4", width=3)
    paper = paper.rotate(4, Image.Resampling.BICUBIC)
    image = create_backdrop("#D9C3AE", "#A98567")
    shadow = paper.getchannel("A").filter(ImageFilter.GaussianBlur(24))
    image.paste("#80624A", (10, 24), mask=shadow)
    image.paste(paper, mask=paper)
    return image
