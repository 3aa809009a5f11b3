"""Draws a photo's markup as an SVG document over the original, which it references by a relative path."""

import math
import re
from collections.abc import Mapping
from html import escape
from typing import Any
from urllib.parse import quote

from pritchel.exports.source import Record

COLOURS = {"red": "#FF453A", "yellow": "#FFD60A", "white": "#FFFFFF"}
# Fractions of the photo's short edge, as in the app.
LINE_WIDTH = 0.009
ARROW_HEAD_LENGTH = 0.06
FONT_SIZE = 0.044
ARROW_HEAD_ANGLE = math.radians(30)

_NON_XML_CHARACTERS = re.compile("[\x00-\x1f\ufffe\uffff]")


def draw_markup(photo: Record, image_name: str) -> str:
    width, height, rotation = photo.width, photo.height, photo.rotation_degrees
    frame_width, frame_height = (height, width) if rotation % 180 else (width, height)
    transform = (
        f"translate({frame_width / 2} {frame_height / 2}) rotate({rotation}) translate({-width / 2} {-height / 2})"
    )
    shapes = "".join(_draw_stroke(stroke, width, height, rotation) for stroke in photo.markup if stroke["points"])
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {frame_width} {frame_height}">'
        f'<g transform="{transform}" fill="none" stroke-width="{min(width, height) * LINE_WIDTH:.1f}"'
        ' stroke-linecap="round" stroke-linejoin="round">'
        f'<image href="{quote(image_name)}" width="{width}" height="{height}"/>{shapes}</g></svg>'
    )


def _draw_line(points: list[tuple[float, float]], colour: str) -> str:
    coordinates = " ".join(f"{x:.1f},{y:.1f}" for x, y in points)
    return f'<polyline points="{coordinates}" stroke="{colour}"/>'


def _draw_stroke(stroke: Mapping[str, Any], width: int, height: int, rotation: int) -> str:
    colour = COLOURS[stroke["colour"]]
    short_edge = min(width, height)
    points = [(point["x"] * width, point["y"] * height) for point in stroke["points"]]
    (start_x, start_y), (end_x, end_y) = points[0], points[-1]
    match stroke["tool"]:
        case "circle":
            return (
                f'<ellipse cx="{(start_x + end_x) / 2:.1f}" cy="{(start_y + end_y) / 2:.1f}"'
                f' rx="{abs(end_x - start_x) / 2:.1f}" ry="{abs(end_y - start_y) / 2:.1f}" stroke="{colour}"/>'
            )
        case "arrow":
            direction = math.atan2(end_y - start_y, end_x - start_x)
            length = short_edge * ARROW_HEAD_LENGTH
            left, right = (
                (end_x - length * math.cos(angle), end_y - length * math.sin(angle))
                for angle in (direction - ARROW_HEAD_ANGLE, direction + ARROW_HEAD_ANGLE)
            )
            return _draw_line(points, colour) + _draw_line([left, points[-1], right], colour)
        case "text":
            text = escape(_NON_XML_CHARACTERS.sub(" ", stroke["text"] or ""))
            return (
                f'<text transform="translate({start_x:.1f} {start_y:.1f}) rotate({-rotation})" fill="{colour}"'
                f' stroke="#000" paint-order="stroke" font-family="sans-serif" font-weight="bold"'
                f' font-size="{short_edge * FONT_SIZE:.0f}" text-anchor="middle" dominant-baseline="central">'
                f"{text}</text>"
            )
        case _:
            # Repeating the last point makes a stroke of one point visible as a dot.
            return _draw_line([*points, points[-1]], colour)
