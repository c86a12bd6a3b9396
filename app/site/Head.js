import { pageTitle } from "../routing/titles";
import { FIRST_FONTS } from "../utils/fonts";

// Inside a script element only "<" can end the text early.
const Json = ({ value, ...props }) => (
  <script
    {...props}
    dangerouslySetInnerHTML={{ __html: JSON.stringify(value).replaceAll("<", "\\u003c") }}
  />
);

/** What search engines and link previews read. A page with no canonical `path` is not indexed. */
export default function Head({
  url,
  operatorName,
  queries,
  title,
  headline = title,
  description,
  path,
  picture = "/preview.jpg",
  structuredData,
}) {
  const absolute = (address) => new URL(address, url).href;
  const preview = {
    type: "website",
    site_name: operatorName,
    title: headline,
    description,
    url: path && absolute(path),
    image: absolute(picture),
  };
  return (
    <>
      <title>{pageTitle(title, operatorName)}</title>
      <meta name="description" content={description} />
      {path ? (
        <link rel="canonical" href={preview.url} />
      ) : (
        <meta name="robots" content="noindex" />
      )}
      {Object.entries(preview).map(
        ([name, content]) =>
          content && <meta key={name} property={`og:${name}`} content={content} />,
      )}
      <meta name="twitter:card" content="summary_large_image" />
      {FIRST_FONTS.map((href) => (
        <link key={href} rel="preload" as="font" href={href} crossOrigin="" />
      ))}
      {structuredData && <Json type="application/ld+json" value={structuredData(absolute)} />}
      <Json type="application/json" id="served-queries" value={queries} />
    </>
  );
}
